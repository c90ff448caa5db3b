<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1500"
    android:viewportHeight="1500">
    <group android:translateX="238" android:translateY="256">
        <path android:pathData="M512,150c-152,0 -270,116 -270,264 0,62 22,118 58,170 52,76 128,172 186,268 12,20 40,20 52,0 58,-96 134,-192 186,-268 36,-52 58,-108 58,-170 0,-148 -118,-264 -270,-264z">
            <aapt:attr name="android:fillColor">
                <gradient android:startX="512" android:startY="150" android:startColor="#5B92FF" android:endX="512" android:endY="867" android:endColor="#2F68EE" />
            </aapt:attr>
        </path>
        <path android:fillColor="#0A0D14" android:pathData="M326,418a186,186 0,1 0,372 0a186,186 0,1 0,-372 0z" />
        <path android:strokeColor="#29FFFFFF" android:strokeWidth="6" android:pathData="M366,418a146,146 0,1 0,292 0a146,146 0,1 0,-292 0zM404,418a108,108 0,1 0,216 0a108,108 0,1 0,-216 0z" />
        <path android:strokeColor="#99FFFFFF" android:strokeWidth="10" android:strokeLineCap="round" android:pathData="M375,368a146,146 0,0 1,87 -87M649,468a146,146 0,0 1,-87 87" />
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M446,418a66,66 0,1 0,132 0a66,66 0,1 0,-132 0zM495,418a17,17 0,1 0,34 0a17,17 0,1 0,-34 0z" />
    </group>
</vector>
