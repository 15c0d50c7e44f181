<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#F3F5FA</color>
    <color name="accent">#1D4ED8</color>
</resources>
