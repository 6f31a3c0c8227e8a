<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <!-- Small enough for a launcher's round mask. -->
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.8" android:scaleY="0.8">
        <path android:fillColor="@color/amber" android:pathData="@string/bell_path" />
    </group>
</vector>
