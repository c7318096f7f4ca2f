<resources>
    <color name="app_accent">#037F4E</color>
    <color name="app_background">#FFFFFF</color>
    <color name="ic_launcher_background">#037F4E</color>
</resources>
