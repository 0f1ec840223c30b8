<resources>
    <color name="background">#0F172A</color>
    <color name="primary">#7DB3FF</color>
</resources>
