<resources>
    <color name="launch_background">#000000</color>
    <color name="icon_background">#0B3D28</color>
</resources>
