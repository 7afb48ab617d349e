<resources>
    <color name="page">#F8F9FA</color>
    <color name="primary">#1344FF</color>
    <color name="icon_background">#1344FF</color>
</resources>
