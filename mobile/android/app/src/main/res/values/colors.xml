<resources>
    <color name="accent">#1D4ED8</color>
    <color name="page">#F6F8FC</color>
    <color name="icon_background">#1D4ED8</color>
</resources>
