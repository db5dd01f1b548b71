<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#1B1650</color>
    <color name="accent">#FFC857</color>
</resources>
