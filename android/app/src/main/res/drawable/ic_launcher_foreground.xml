<?xml version="1.0" encoding="utf-8"?>
<!-- The artwork of src/assets/app-icon.svg, scaled into the adaptive icon's 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.75"
        android:scaleY="0.75"
        android:translateX="18"
        android:translateY="18">
        <path
            android:pathData="M20,26c12,20 22,34 50,34"
            android:strokeWidth="8"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round" />
        <path
            android:fillColor="#7DD3FC"
            android:pathData="M65,60a7,7 0,1 0,14 0a7,7 0,1 0,-14 0z" />
        <path
            android:pathData="M20,75h10M42,75h12M66,75h10"
            android:strokeWidth="4"
            android:strokeAlpha="0.55"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round" />
    </group>
</vector>
