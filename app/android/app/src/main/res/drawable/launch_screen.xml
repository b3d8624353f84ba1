<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/sky" />
    <item>
        <bitmap android:gravity="center" android:src="@mipmap/ic_launcher_foreground" />
    </item>
</layer-list>
