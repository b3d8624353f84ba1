<resources>
    <string name="app_name">Dive Community</string>
</resources>
