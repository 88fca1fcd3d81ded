<resources>
    <color name="accent">#2E3F8F</color>
    <color name="background">#F8F6F1</color>
    <color name="icon_background">#2E3F8F</color>
</resources>
