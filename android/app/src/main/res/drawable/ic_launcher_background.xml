<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:pathData="M0,0 H108 V108 H0 Z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:startX="54"
                android:startY="18"
                android:endX="54"
                android:endY="90"
                android:type="linear">
                <item android:color="#1B1650" android:offset="0" />
                <item android:color="#2A2578" android:offset="0.48" />
                <item android:color="#2C5490" android:offset="1" />
            </gradient>
        </aapt:attr>
    </path>
    <path
        android:fillColor="#FFFFFF"
        android:fillAlpha="0.8"
        android:pathData="M28.25,31 a0.75,0.75 0 1 0 1.5,0 a0.75,0.75 0 1 0 -1.5,0 Z" />
    <path
        android:fillColor="#FFFFFF"
        android:fillAlpha="0.55"
        android:pathData="M38.5,24.5 a0.5,0.5 0 1 0 1,0 a0.5,0.5 0 1 0 -1,0 Z" />
    <path
        android:fillColor="#FFFFFF"
        android:fillAlpha="0.5"
        android:pathData="M24.05,45 a0.45,0.45 0 1 0 0.9,0 a0.45,0.45 0 1 0 -0.9,0 Z" />
    <path
        android:fillColor="#FFFFFF"
        android:fillAlpha="0.5"
        android:pathData="M61.55,25 a0.45,0.45 0 1 0 0.9,0 a0.45,0.45 0 1 0 -0.9,0 Z" />
    <path
        android:fillColor="#FFFFFF"
        android:fillAlpha="0.6"
        android:pathData="M81.4,52 a0.6,0.6 0 1 0 1.2,0 a0.6,0.6 0 1 0 -1.2,0 Z" />
    <path
        android:fillColor="#FFFFFF"
        android:fillAlpha="0.4"
        android:pathData="M78.55,73 a0.45,0.45 0 1 0 0.9,0 a0.45,0.45 0 1 0 -0.9,0 Z" />
    <path
        android:fillColor="#FFFFFF"
        android:fillAlpha="0.35"
        android:pathData="M26.5,75 a0.5,0.5 0 1 0 1,0 a0.5,0.5 0 1 0 -1,0 Z" />
</vector>
