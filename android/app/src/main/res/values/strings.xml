<resources>
    <string name="app_name">Ginhawa</string>
</resources>
