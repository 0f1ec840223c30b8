<resources>
    <color name="background">#F1F5F9</color>
    <color name="primary">#1E40AF</color>
    <color name="ic_launcher_background">#1E40AF</color>
</resources>
