<!-- The logo has the size and position of Android 12's splash icon, so that it does not move. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/background" />
    <item
        android:width="288dp"
        android:height="288dp"
        android:drawable="@drawable/launch_logo"
        android:gravity="center" />
</layer-list>
