    // wrist
