<?xml version="1.0" encoding="utf-8"?>
<!-- The paths are those of assets/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="86"
    android:viewportHeight="86">
    <group
        android:translateX="-7"
        android:translateY="-7">
        <path
            android:pathData="M50 14C41 28 25 43 25 61a25 25 0 0 0 50 0C75 43 59 28 50 14Z"
            android:strokeColor="@android:color/white"
            android:strokeLineJoin="round"
            android:strokeWidth="7" />
        <path
            android:fillColor="@android:color/white"
            android:pathData="M25 61C33 52 42 52 50 60.5S67 69 75 61a25 25 0 0 1 -50 0Z" />
    </group>
</vector>
