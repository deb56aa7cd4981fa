<resources>
    <color name="window_background">#F4F6F1</color>
    <color name="accent">#3F6F47</color>
    <color name="ic_launcher_background">#CFE5CC</color>
</resources>
