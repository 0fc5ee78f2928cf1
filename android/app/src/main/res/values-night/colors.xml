<resources>
    <color name="primary">#7CC0F2</color>
    <color name="page">#0B1220</color>
</resources>
