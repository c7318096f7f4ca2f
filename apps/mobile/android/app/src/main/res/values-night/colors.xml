<resources>
    <color name="app_accent">#38A46D</color>
    <color name="app_background">#161719</color>
</resources>
