<resources>
    <color name="accent">#8FB4FF</color>
    <color name="page">#0A1020</color>
</resources>
