<!-- From Android 12, allowBackup="false" does not stop a transfer to a new phone. -->
<data-extraction-rules>
    <device-transfer>
        <!-- The Keystore key stays on the old phone, so the new one could not decrypt these secrets. -->
        <exclude domain="file" path="datastore/RN_KEYCHAIN.preferences_pb" />
    </device-transfer>
</data-extraction-rules>
