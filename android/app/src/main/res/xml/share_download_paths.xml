<?xml version="1.0" encoding="utf-8"?>
<!-- Overrides the paths of react-native-share's file provider with the app's file storage. -->
<paths>
    <files-path name="storage" path="storage/" />
</paths>
