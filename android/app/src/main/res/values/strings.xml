<resources>
    <string name="app_name">Country Visits</string>
</resources>
