<manifest xmlns:android="http://schemas.android.com/apk/res/android">

    <!-- Required to load the JavaScript bundle from Metro. -->
    <uses-permission android:name="android.permission.INTERNET" />
</manifest>
