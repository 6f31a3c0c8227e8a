// react-native-web catches an exception as it loads. With the bundle's top level still on the stack,
// a browser that is being inspected would parse the whole bundle again to describe that exception.
void import('./start');
