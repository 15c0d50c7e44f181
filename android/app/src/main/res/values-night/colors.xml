<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#0B1320</color>
    <color name="accent">#7DB4FF</color>
</resources>
