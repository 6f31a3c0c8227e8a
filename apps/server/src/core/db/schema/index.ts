export * from './accounts';
export * from './background';
export * from './commerce';
export * from './conversations';
export * from './notifications';
export * from './oversight';
export * from './projects';
