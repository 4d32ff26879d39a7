<manifest xmlns:android="http://schemas.android.com/apk/res/android">

    <!-- Only debug builds use the network, to reach Metro. -->
    <uses-permission android:name="android.permission.INTERNET" />
</manifest>
