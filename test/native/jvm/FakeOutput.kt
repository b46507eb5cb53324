package app.tactwell.clickengine

private const val FRAMES_PER_MS = 48

/** A 48 kHz output with no latency. */
internal class FakeOutput(private val engine: Engine) : AudioOutput {
    override var isDisconnected = false
    override var heardFrame = 0.0
    var isOpen = true

    init {
        nativePrepare(engine.handle, FRAMES_PER_MS * 1000.0)
    }

    override fun close() {
        check(isOpen) { "The output was closed twice" }
        isOpen = false
    }

    fun renderMillisecond() {
        nativeRender(engine.handle, FRAMES_PER_MS)
        heardFrame += FRAMES_PER_MS
    }

    private external fun nativePrepare(engineHandle: Long, sampleRateHz: Double)

    private external fun nativeRender(engineHandle: Long, frameCount: Int)
}
