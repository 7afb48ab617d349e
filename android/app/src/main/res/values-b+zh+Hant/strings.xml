<resources>
    <string name="app_name">旅行足跡</string>
</resources>
