<?xml version="1.0" encoding="utf-8"?>
<!-- The mark has the size that Android 12's splash screen gives it, so one replaces the other without a jump. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/background" />
    <item
        android:width="288dp"
        android:height="288dp"
        android:drawable="@drawable/ic_launcher_foreground"
        android:gravity="center" />
</layer-list>
