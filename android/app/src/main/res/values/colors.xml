<resources>
    <color name="logo">#2B6CB0</color>
    <color name="primary">#2B6CB0</color>
    <color name="page">#F5F7FA</color>
</resources>
