name: Release

on:
  push:
    tags: ['v*']

permissions:
  contents: write

jobs:
  android:
    runs-on: ubuntu-latest
    steps:
      - uses: actions/checkout@v4
      - uses: actions/setup-node@v4
        with:
          node-version: 22
          cache: npm
      - uses: actions/setup-java@v4
        with:
          distribution: temurin
          java-version: 17

      - name: Check
        run: bash .ci/run

      - name: Build the signed app bundle
        working-directory: android
        env:
          FIREBASE_API_KEY: ${{ vars.FIREBASE_API_KEY }}
          FIREBASE_PROJECT_ID: ${{ vars.FIREBASE_PROJECT_ID }}
          FIREBASE_APP_ID: ${{ vars.FIREBASE_APP_ID }}
          FUNCTIONS_REGION: ${{ vars.FUNCTIONS_REGION }}
          SUPPORT_EMAIL: ${{ vars.SUPPORT_EMAIL }}
          ANDROID_MAPS_KEY: ${{ secrets.ANDROID_MAPS_KEY }}
          ANDROID_KEYSTORE: ${{ runner.temp }}/release.keystore
          ANDROID_KEYSTORE_BASE64: ${{ secrets.ANDROID_KEYSTORE_BASE64 }}
          ANDROID_KEYSTORE_PASSWORD: ${{ secrets.ANDROID_KEYSTORE_PASSWORD }}
          ANDROID_KEY_ALIAS: ${{ secrets.ANDROID_KEY_ALIAS }}
          ANDROID_KEY_PASSWORD: ${{ secrets.ANDROID_KEY_PASSWORD }}
          BUILD_NUMBER: ${{ github.run_number }}
        run: |
          : "${FIREBASE_API_KEY:?}" "${FIREBASE_PROJECT_ID:?}" "${FIREBASE_APP_ID:?}" "${SUPPORT_EMAIL:?}"
          base64 --decode <<<"${ANDROID_KEYSTORE_BASE64:?}" >"$ANDROID_KEYSTORE"
          ./gradlew bundleRelease

      - name: Draft the release
        env:
          GH_TOKEN: ${{ github.token }}
        run: gh release create "$GITHUB_REF_NAME" --draft --notes-file CHANGELOG.md android/app/build/outputs/bundle/release/app-release.aab
