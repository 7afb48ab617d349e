<resources>
    <string name="app_name">CountryVisitTracker</string>
</resources>
