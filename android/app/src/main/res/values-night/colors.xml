<resources>
    <color name="page">#0B1120</color>
    <color name="primary">#7C9BFF</color>
    <color name="icon_background">#1344FF</color>
</resources>
