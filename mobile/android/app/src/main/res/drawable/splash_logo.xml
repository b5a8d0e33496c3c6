<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="192"
    android:viewportHeight="192">
    <group android:translateX="42" android:translateY="42">
        <path
            android:pathData="M18,54 a36,36 0 1 0 72,0 a36,36 0 1 0 -72,0 Z"
            android:fillColor="@color/icon_background" />
        <path
            android:pathData="M72.2,48.5 A20,20 0 1 0 49.5,71.8"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="5.5"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
        <path
            android:pathData="M52.5,42 V52.5 L45,57"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="5"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
        <path
            android:pathData="M56.5,59.6 a10,4.4 0 1 0 20,0 a10,4.4 0 1 0 -20,0 Z"
            android:fillColor="#FFFFFF" />
        <path
            android:pathData="M56.5,62.6 a10.4,4.6 0 0 0 20,0 v2.8 a10,4.4 0 0 1 -20,0 Z"
            android:fillColor="#FFFFFF" />
        <path
            android:pathData="M56.5,68.4 a10.4,4.6 0 0 0 20,0 v2.8 a10,4.4 0 0 1 -20,0 Z"
            android:fillColor="#FFFFFF" />
    </group>
</vector>
