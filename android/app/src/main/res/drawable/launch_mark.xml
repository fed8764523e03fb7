<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group
        android:scaleX="3"
        android:scaleY="3"
        android:translateX="96"
        android:translateY="96">
        <path
            android:fillColor="@color/brand"
            android:pathData="M9,0 H23 A9,9 0 0 1 32,9 V23 A9,9 0 0 1 23,32 H9 A9,9 0 0 1 0,23 V9 A9,9 0 0 1 9,0 Z" />
        <path
            android:pathData="M12,11.2 L16,7 L20,11.2 M9.5,18.4 L16,12.4 L22.5,18.4 M16,18.4 V24 M8,24 H24"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2.2" />
    </group>
</vector>
