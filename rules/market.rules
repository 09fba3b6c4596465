    // market
