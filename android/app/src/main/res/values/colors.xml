<resources>
    <color name="app_accent">#047857</color>
    <color name="app_background">#f7faf8</color>
    <color name="mark_background">#047857</color>
    <color name="mark_wave">#86efac</color>
</resources>
