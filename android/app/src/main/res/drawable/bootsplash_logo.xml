<?xml version="1.0" encoding="utf-8"?>
<!-- The paths are those of assets/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group
        android:translateX="94"
        android:translateY="94">
        <path
            android:fillColor="@color/mark_background"
            android:pathData="M23 0H77a23 23 0 0 1 23 23V77a23 23 0 0 1 -23 23H23a23 23 0 0 1 -23 -23V23a23 23 0 0 1 23 -23Z" />
        <path
            android:fillColor="@android:color/white"
            android:pathData="M50 14C41 28 25 43 25 61a25 25 0 0 0 50 0C75 43 59 28 50 14Z" />
        <path
            android:fillColor="@color/mark_wave"
            android:pathData="M25 61C33 52 42 52 50 60.5S67 69 75 61a25 25 0 0 1 -50 0Z" />
    </group>
</vector>
