<resources>
    <string name="app_name">Throwlight</string>
</resources>
