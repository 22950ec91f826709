<resources>
    <string name="app_name" translatable="false">Steadyline</string>
</resources>
