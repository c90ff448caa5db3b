<?xml version="1.0" encoding="utf-8"?>
<!-- At this size the mark is 112 dp high, as on the JavaScript splash screen that follows. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item
        android:width="234dp"
        android:height="234dp"
        android:drawable="@drawable/ic_launcher_foreground"
        android:gravity="center" />
</layer-list>
