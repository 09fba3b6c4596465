    // news
