<resources>
    <!-- From Android 12 the system draws the launch screen, from the icon. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/sky</item>
    </style>
</resources>
