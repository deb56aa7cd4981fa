<resources>
    <color name="window_background">#131313</color>
    <color name="accent">#8FB996</color>
</resources>
