<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <!-- Scaled into the part of an adaptive icon that every mask keeps. -->
    <group android:scaleX="0.72" android:scaleY="0.72" android:translateX="19.44" android:translateY="19">
        <path
            android:strokeColor="#000000"
            android:strokeLineCap="round"
            android:strokeWidth="3.6"
            android:pathData="M44.2,22.3 a6,6 0,0 1,7.6 0 l22,18.2 a6,6 0,0 1,2.2 4.6 V69 a7,7 0,0 1,-7 7 H27 a7,7 0,0 1,-7 -7 V45.1 a6,6 0,0 1,2.2 -4.6 z" />
        <path
            android:strokeColor="#000000"
            android:strokeLineCap="round"
            android:strokeWidth="3.6"
            android:pathData="M33,50 q4.5,4.5 9,0 M54,50 q4.5,4.5 9,0 M40,61 q8,7 16,0" />
    </group>
</vector>
