<!-- Copies of src/styles/palettes.ts, for what Android draws before JavaScript runs. -->
<resources>
    <color name="primary">#40E0D0</color>
    <color name="on_primary">#04222B</color>
    <color name="accent">#00707A</color>
    <color name="background">#FFFFFF</color>
</resources>
