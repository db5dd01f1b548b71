<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.58"
        android:scaleY="0.58"
        android:translateX="23.84"
        android:translateY="25.87">
        <path
            android:fillColor="#FFFFFF"
            android:fillAlpha="0.55"
            android:pathData="M52,16 A34,34 0 1 0 83,60 A27,27 0 0 1 52,16 Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M88,12 C70,14 55,28 51,52 l5,-3 l1,3 c9,-2 15,-7 19,-13 l-6,0 l9,-5 c3,-4 5,-8 6,-12 l-5,1 l6,-4 Z" />
        <path
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="2.6"
            android:pathData="M76,22 C62,34 52,50 45,68" />
    </group>
</vector>
