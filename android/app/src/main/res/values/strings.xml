<resources>
    <string name="app_name">Towerhall</string>
</resources>
