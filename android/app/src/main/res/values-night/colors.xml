<resources>
    <color name="app_accent">#6ee7a0</color>
    <color name="app_background">#0b1220</color>
</resources>
