<resources>
    <color name="accent">#A9B8FF</color>
    <color name="background">#14181F</color>
</resources>
