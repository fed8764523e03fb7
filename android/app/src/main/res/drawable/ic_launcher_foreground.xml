<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="2.125"
        android:scaleY="2.125"
        android:translateX="20"
        android:translateY="20">
        <path
            android:pathData="M12,11.2 L16,7 L20,11.2 M9.5,18.4 L16,12.4 L22.5,18.4 M16,18.4 V24 M8,24 H24"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2.2" />
    </group>
</vector>
