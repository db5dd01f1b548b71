<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.58"
        android:scaleY="0.58"
        android:translateX="23.84"
        android:translateY="25.87">
        <path android:pathData="M0,50 a50,50 0 1 0 100,0 a50,50 0 1 0 -100,0 Z">
            <aapt:attr name="android:fillColor">
                <gradient
                    android:centerX="50"
                    android:centerY="50"
                    android:gradientRadius="50"
                    android:type="radial">
                    <item android:color="#808F7BFF" android:offset="0.3" />
                    <item android:color="#008F7BFF" android:offset="1" />
                </gradient>
            </aapt:attr>
        </path>
        <path
            android:fillColor="#FFC857"
            android:pathData="M52,16 A34,34 0 1 0 83,60 A27,27 0 0 1 52,16 Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M88,12 C70,14 55,28 51,52 l5,-3 l1,3 c9,-2 15,-7 19,-13 l-6,0 l9,-5 c3,-4 5,-8 6,-12 l-5,1 l6,-4 Z" />
        <path
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="2.6"
            android:pathData="M76,22 C62,34 52,50 45,68" />
        <path
            android:strokeColor="#B9B6EE"
            android:strokeLineCap="round"
            android:strokeWidth="1.4"
            android:pathData="M79,20 C69,28 61,38 55,49" />
    </group>
</vector>
