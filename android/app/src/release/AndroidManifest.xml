<manifest xmlns:tools="http://schemas.android.com/tools">

    <!-- Removes every permission that a library manifest requests or declares. -->
    <uses-permission tools:node="removeAll" />
    <permission tools:node="removeAll" />
</manifest>
