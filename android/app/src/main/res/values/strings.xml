<resources>
    <string name="app_name">Roundout</string>
</resources>
