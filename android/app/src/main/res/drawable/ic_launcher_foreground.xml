<?xml version="1.0" encoding="utf-8"?>
<!-- The shapes of assets/icon.svg, whose 1024 units fill the visible 72 dp of the 108 dp layer. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1536"
    android:viewportHeight="1536">
    <group
        android:translateX="256"
        android:translateY="256">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M312,772 V420 a200,200 0 0 1 400,0 v352 z" />
        <path
            android:fillColor="#E5483C"
            android:pathData="M312,420 a200,200 0 0 1 400,0 z" />
        <path
            android:pathData="M420,596 l66,66 l122,-136"
            android:strokeColor="@color/primary"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="52" />
        <path
            android:pathData="M278,782 H746"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="52" />
    </group>
</vector>
