<resources>
    <string name="app_name">旅行足迹</string>
</resources>
