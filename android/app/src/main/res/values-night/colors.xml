<resources>
    <color name="accent_fill">#D41F6B</color>
    <color name="launcher_background">#FFFFFF</color>
    <color name="surface_base">#18181A</color>
</resources>
